import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'

// A source map lists each module by its path from the project root.
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|src\/testing)\//

for (const sourceMapPath of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
  assert(sources.includes('/App.tsx'), `${sourceMapPath} does not list /App.tsx, so its paths cannot be checked`)
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
  assert.deepEqual(developmentSources, [], `${sourceMapPath} lists development code`)
  console.log(`${sourceMapPath}: ${sources.length} modules, none from dev/, e2e/ or src/testing/`)
}
