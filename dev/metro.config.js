const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The app's source and node_modules are in the repository root.
config.watchFolders = [path.dirname(__dirname)]
// These hold no JavaScript but many files, some of which change constantly.
config.resolver.blockList = [config.resolver.blockList, /[\\/](\.venv|\.data|\.mypy_cache|test-results)[\\/]/].flat()

module.exports = config
