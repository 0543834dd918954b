const inlineSettings = [
	'transform-inline-environment-variables',
	{ include: ['SERVER_URL', 'SENTRY_DSN'] },
]

module.exports = (api) => ({
	presets: ['module:@react-native/babel-preset'],
	plugins: [
		// The compiler would silently skip what it cannot handle, and all below that would redraw.
		['babel-plugin-react-compiler', { panicThreshold: 'all_errors' }],
		'babel-plugin-preval',
		['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
		// zod's ES modules use `export * as`, which React Native's preset leaves alone.
		'@babel/plugin-transform-export-namespace-from',
		// Tests learn their server's address at run time, and check its answers by the contract.
		...(api.env('test') ? [] : [inlineSettings, './babel/bare-routes']),
		'react-native-worklets/plugin',
	],
})
