const CONTRACT = /[\\/]core[\\/]src[\\/]contract[\\/]/
const KEPT = ['method', 'path', 'access']

/**
 * Leaves each route of the contract with what the app calls it by. Its schemas serve the app only
 * as types, and building a thousand of them would slow every launch. A form imports the
 * schemas that it needs by name, and src/bare-routes.d.ts makes any other read a type error.
 * @type {(babel: typeof import('@babel/core')) => import('@babel/core').PluginObj}
 */
module.exports = ({ types: t }) => ({
	name: 'bare-routes',
	visitor: {
		Program(program, { filename }) {
			if (!CONTRACT.test(filename)) return
			program.traverse({
				VariableDeclarator({ node, scope }) {
					if (scope !== program.scope || !t.isCallExpression(node.init)) return
					if (t.isIdentifier(node.init.callee, { name: 'route' })) {
						const { properties } = node.init.arguments[0]
						node.init = t.objectExpression(
							properties.filter(({ key }) => !key || KEPT.includes(key.name)),
						)
					} else {
						// The browser's bundler may then drop a schema that nothing uses.
						const build = t.callExpression(t.arrowFunctionExpression([], node.init), [])
						node.init = t.addComment(build, 'leading', '#__PURE__')
					}
				},
			})
		},
	},
})
