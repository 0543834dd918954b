const inlineSettings = [
	'transform-inline-environment-variables',
	{ include: ['SERVER_URL', 'SENTRY_DSN'] },
]

module.exports = (api) => ({
	presets: ['module:@react-native/babel-preset'],
	plugins: [
		'babel-plugin-react-compiler',
		'babel-plugin-preval',
		['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
		// zod's ES modules use `export * as`, which React Native's preset leaves alone.
		'@babel/plugin-transform-export-namespace-from',
		// Tests learn their server's address at run time.
		...(api.env('test') ? [] : [inlineSettings]),
		'react-native-worklets/plugin',
	],
})
