import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { ESLint } from 'eslint'
import tseslint from 'typescript-eslint'
import { afterAll, expect, test } from 'vitest'
import { appRules } from './app.js'
import { importRules } from './imports.js'
import { phoneRules } from './phone.js'

const PATHS = 'import-x/no-restricted-paths'
const IMPORTS = '@typescript-eslint/no-restricted-imports'
const PROPERTIES = 'no-restricted-properties'

// Each row is a file of a small made-up project, and the one rule that it breaks.
const FILES = [
	['core/src/rule.ts', 'export const rule = 1', null],
	['server/src/routes/route.ts', "import '#features/plays/play'", null],
	['server/src/features/plays/play.ts', "import '../../../../core/src/rule'", null],
	['server/src/features/plays/own.ts', "import '#features/plays/play'", null],
	['server/src/features/chat/sideways.ts', "import '#features/plays/play'", PATHS],
	['server/src/features/chat/chat.test.ts', "import '#features/plays/play'", null],
	['server/src/flows/upward.ts', "import '#routes/route'", PATHS],
	['server/src/platform/upward.ts', "import '../features/plays/play'", PATHS],
	['server/src/a.ts', "import { b } from '#b'\nexport const a = b", 'import-x/no-cycle'],
	['server/src/b.ts', "import { a } from '#a'\nexport const b = a", 'import-x/no-cycle'],
	['core/src/upward.ts', "import '../../server/src/routes/route'", PATHS],
	['game/src/sideways.ts', "import '../../server/src/routes/route'", PATHS],
	['app/src/stores/store.ts', 'export const store = 1', null],
	['app/src/screens/screen.tsx', "import '@/stores/store'", null],
	['app/src/components/upward.tsx', "import '@/screens/screen'", PATHS],
	['app/src/services/upward.ts', "import '@/stores/store'", PATHS],
	['app/src/hooks/hook.ts', "import '@/api/client'", IMPORTS],
	['app/src/api/client.ts', "import '@/stores/store'", null],
	['app/src/api/upward.ts', "import '@/hooks/hook'", PATHS],
	['app/src/stores/upward.ts', "import '@/api/client'", PATHS],
	['app/src/api/navigates.ts', "import '@react-navigation/native'", IMPORTS],
	['app/src/screens/writes.ts', "import { useMutation } from '@tanstack/react-query'", IMPORTS],
	['app/src/components/styles.ts', "import { StyleSheet } from 'react-native'", IMPORTS],
	['app/src/components/common/stack.ts', "import { View } from 'react-native'", null],
	['core/src/sorted.ts', '[].toSorted()', PROPERTIES],
	['app/src/grouped.ts', 'Object.groupBy([], String)', PROPERTIES],
	['app/src/segments.ts', 'new Intl.Segmenter()', PROPERTIES],
	['app/src/deadline.ts', 'AbortSignal.timeout(1)', PROPERTIES],
	['core/src/copy.ts', 'structuredClone({})', 'no-restricted-globals'],
	['app/src/uuid.ts', 'crypto.randomUUID()', 'no-restricted-globals'],
	['app/src/uuid.web.ts', 'crypto.randomUUID()', null],
	['core/src/files.ts', "import 'node:fs'", 'no-restricted-imports'],
	['app/src/components/hex.tsx', "<Text color='#887BFF' />", 'no-restricted-syntax'],
	['app/src/components/named.tsx', "<Text color='white' />", 'no-restricted-syntax'],
	['app/src/components/mixed.ts', 'const c = `rgba(0,0,0,${1})`', 'no-restricted-syntax'],
	['app/src/components/token.tsx', "<Text color='$primary'>#100</Text>", null],
]

const root = realpathSync(mkdtempSync(join(tmpdir(), 'lint-')))
afterAll(() => rmSync(root, { recursive: true }))

for (const [path, source] of [
	['server/package.json', '{"imports": {"#*": "./src/*.ts"}}'],
	['app/tsconfig.json', '{"compilerOptions": {"paths": {"@/*": ["./src/*"]}}}'],
	...FILES,
]) {
	mkdirSync(dirname(join(root, path)), { recursive: true })
	writeFileSync(join(root, path), source)
}

const eslint = new ESLint({
	cwd: root,
	overrideConfigFile: true,
	overrideConfig: [
		{ ...tseslint.configs.base, files: ['**/*.{ts,tsx}'] },
		...importRules(root),
		...phoneRules,
		...appRules,
	],
})

test.each(FILES)('%s', async (path, source, rule) => {
	const [result] = await eslint.lintText(source, { filePath: join(root, path) })
	expect(result.messages.map((message) => message.ruleId)).toEqual(rule ? [rule] : [])
})
