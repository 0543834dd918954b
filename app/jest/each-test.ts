import { cleanup, configure } from '@testing-library/react-native'
import { endSession } from '@/stores/session'
import { camera, WORKING_CAMERA } from './stand-ins/camera'

configure({ asyncUtilTimeout: 20_000 })

// A real server answers when it likes, so updates cannot all come inside `act`.
beforeEach(() => {
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

afterEach(() => {
	cleanup()
	endSession()
	Object.assign(camera, WORKING_CAMERA)
})
