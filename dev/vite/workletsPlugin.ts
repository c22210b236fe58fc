import { transformAsync } from '@babel/core'
import type { Plugin } from 'vite'

/** Runs the Babel plugin that Reanimated needs on the matching files that can hold worklets. */
export function createWorkletsPlugin(filePattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: filePattern, exclude: /node_modules\/\.vite/ },
        code: /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        })
        return result?.code ? { code: result.code, map: result.map } : null
      },
    },
  }
}
