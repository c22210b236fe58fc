import fs from 'node:fs'
import http from 'node:http'
import { once } from 'es-toolkit'
import { DeviceEventEmitter } from 'react-native'

const requestsByTaskId = new Map()

/** Like the library, it has no timeout or size limit and writes the body of any status. */
export const blobUtilNetwork = {
  fetchBlobForm() {},
  enableProgressReport() {},
  cancelRequest: taskId => requestsByTaskId.get(taskId).destroy(),

  fetchBlob(options, taskId, method, url, headers, body, callback) {
    const { path, followRedirect = true } = options
    const completeTask = once(callback)
    const failTask = error => completeTask(error.message)
    const request = http.request(url, { method, headers }, response => {
      const status = response.statusCode
      const { location } = response.headers
      if (location && followRedirect) {
        const nextUrl = new URL(location, url)
        return blobUtilNetwork.fetchBlob(options, taskId, method, nextUrl, headers, body, callback)
      }
      const total = Number(response.headers['content-length'] ?? -1)
      const descriptor = fs.openSync(path, 'w')
      let written = 0
      DeviceEventEmitter.emit('ReactNativeBlobUtilState', {
        taskId,
        status,
        headers: Object.fromEntries(
          Object.entries(response.headers).map(([name, value]) => [name.toUpperCase(), value]),
        ),
      })
      response.on('data', chunk => {
        fs.writeSync(descriptor, chunk)
        if (total >= 0) written += chunk.length
        DeviceEventEmitter.emit('ReactNativeBlobUtilProgress', { taskId, written, total })
      })
      response.on('end', () => completeTask(null, 'path', path, { status }))
      response.on('error', failTask)
      response.on('close', () => fs.closeSync(descriptor))
    })
    requestsByTaskId.set(taskId, request.on('error', failTask).end())
  },
}
