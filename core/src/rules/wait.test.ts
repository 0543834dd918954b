import { expect, test } from 'vitest'
import { roundWaitUp } from './wait'

test.each([
	[59, 59, 'second'],
	[60, 1, 'minute'],
	[61, 2, 'minute'],
	[3600, 60, 'minute'],
	[7201, 3, 'hour'],
	[30 * 86_400, 30, 'day'],
])('%i seconds are said as %i of a %s', (seconds, amount, unit) => {
	expect(roundWaitUp(seconds)).toEqual({ amount, unit })
})
