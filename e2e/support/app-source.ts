import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import ts from 'typescript'

const SOURCE = fileURLToPath(new URL('../../app/src', import.meta.url))

/** A JSX element, or an object of props. */
interface Described {
	tag?: string
	props: Map<string, ts.Node | undefined>
	/** The name of the function that draws it. */
	owner?: string
}

function filesIn(...folders: string[]): ts.SourceFile[] {
	return folders
		.flatMap((folder) =>
			readdirSync(join(SOURCE, folder), { recursive: true, encoding: 'utf8' }).map((file) =>
				join(SOURCE, folder, file),
			),
		)
		.filter((path) => /(?<!\.test)\.tsx?$/.test(path) && !path.includes('/common/'))
		.map((path) =>
			ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest, true),
		)
}

function describedIn(node: ts.Node): Described[] {
	const found: Described[] = []
	if (ts.isJsxAttributes(node) || ts.isObjectLiteralExpression(node)) {
		const props = [...node.properties].map(
			(prop) =>
				[
					prop.name?.getText() ?? '',
					'initializer' in prop ? prop.initializer : undefined,
				] as const,
		)
		found.push({
			tag: ts.isJsxAttributes(node) ? node.parent.tagName.getText() : undefined,
			props: new Map(props),
			owner: ts.findAncestor(node, ts.isFunctionDeclaration)?.name?.text,
		})
	}
	node.forEachChild((child) => void found.push(...describedIn(child)))
	return found
}

/** A computed part is written as in the source: `alert-${kind}`. */
function testIdOf({ props }: Described): string | undefined {
	return /^\{?['`](.*)['`]\}?$/.exec(props.get('testID')?.getText() ?? '')?.[1]
}

function testIdsOf(elements: Described[]): string[] {
	return [...new Set(elements.flatMap((element) => testIdOf(element) ?? []))].sort()
}

const screenParts = (): Described[] => filesIn('components', 'screens').flatMap(describedIn)

/** The test id of every control that is marked `writes`, or that can be `busy`. */
export function writingControls(): string[] {
	return testIdsOf(screenParts().filter(({ props }) => props.has('writes') || props.has('busy')))
}

/** The name of everything that the app's writes import from the contract. */
export function contractNamesInWrites(): string[] {
	return filesIn('api/mutations')
		.flatMap(({ statements }) => statements.filter(ts.isImportDeclaration))
		.filter(({ moduleSpecifier }) => moduleSpecifier.getText().includes('core/contract/'))
		.flatMap((statement) => statement.importClause?.getText().match(/\w+/g) ?? [])
}

/** The test id of every `QueryList`, also where it is given through a component of the app's own. */
export function queryLists(): string[] {
	const elements = screenParts()
	const tags = new Set<string | undefined>(['QueryList'])
	for (const tag of tags) {
		for (const element of elements)
			if (element.tag === tag && !testIdOf(element) && element.owner) tags.add(element.owner)
	}
	return testIdsOf(elements.filter(({ tag }) => tag && tags.has(tag)))
}
