import { once } from 'node:events'
import { createServer } from 'node:http'
import { waitFor } from '@testing-library/react-native'
import { changeNetwork } from '../../jest/stand-ins/network'
import { watchReachability } from './reachability'

async function watchServer(status: number) {
	const server = createServer((_, response) => response.writeHead(status).end())
	await once(server.listen(0, '127.0.0.1'), 'listening')
	const verdicts: boolean[] = []
	const url = `http://127.0.0.1:${server.address().port}`
	const stop = watchReachability(url, (reachable) => verdicts.push(reachable))
	await waitFor(() => expect(verdicts).toHaveLength(1))
	return { verdicts, stop: () => (stop(), server.close()) }
}

test.each([
	['a network with no internet does not hide a server that answers', 200, false, 'wifi'],
	['a network with internet does not stand in for a server that is down', 503, true, 'ethernet'],
])('%s', async (_, status, isInternetReachable, type) => {
	changeNetwork({ type: 'cellular', isConnected: true, isInternetReachable })
	const { verdicts, stop } = await watchServer(status)
	changeNetwork({ type, isConnected: true, isInternetReachable })
	await waitFor(() => expect(verdicts.length).toBeGreaterThan(1))
	stop()
	expect(new Set(verdicts)).toEqual(new Set([status === 200]))
})
