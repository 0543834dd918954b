// Jest keeps a cache for each project, so Babel would compile every file once for each phone. Its
// output is the same for both, and this keeps one copy.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs')
const path = require('node:path')
const babel = require('babel-jest').default.createTransformer()

function getCacheKey(source, file, options) {
	return babel.getCacheKey(source, file, { ...options, configString: '' })
}

function compile(source, file, options) {
	const folder = path.join(options.config.cacheDirectory, 'both-phones')
	const saved = path.join(folder, getCacheKey(source, file, options))
	if (existsSync(saved)) return JSON.parse(readFileSync(saved, 'utf8'))

	const output = babel.process(source, file, options)
	mkdirSync(folder, { recursive: true })
	// Another worker must never read half a file.
	writeFileSync(`${saved}.${process.pid}`, JSON.stringify(output))
	renameSync(`${saved}.${process.pid}`, saved)
	return output
}

module.exports = { canInstrument: true, getCacheKey, process: compile }
