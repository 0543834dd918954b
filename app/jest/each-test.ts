import { format } from 'node:util'
import { cleanup, configure } from '@testing-library/react-native'
import { DEFAULT_SERVER } from '@/configs/default-server'
import { hideToast } from '@/services/toast'
import { useConnectionStore } from '@/stores/connection'
import { setServer } from '@/stores/session'
import { setAppState } from './stand-ins/app-state'
import { camera, WORKING_CAMERA } from './stand-ins/camera'
import { links } from './stand-ins/links'
import { choices } from './stand-ins/pickers'
import { uplink } from './stand-ins/uploader'

configure({ asyncUtilTimeout: 20_000 })

const complaints: string[] = []

beforeEach(() => {
	// A real server answers when it likes, so updates cannot all come inside `act`.
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
	for (const level of ['error', 'warn'] as const)
		jest.spyOn(console, level).mockImplementation((...parts) => {
			complaints.push(format(...parts))
		})
})

afterEach(() => {
	cleanup()
	setServer(DEFAULT_SERVER)
	hideToast()
	useConnectionStore.setState({ reachable: true })
	Object.assign(camera, WORKING_CAMERA)
	choices.length = 0
	links.initial = null
	uplink.cut = undefined
	setAppState('active')
	jest.restoreAllMocks()
	// A test that expects a warning takes it with a spy of its own.
	expect(complaints.splice(0)).toEqual([])
})
