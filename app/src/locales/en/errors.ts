/** By the server's error code. A code that is not here shows the server's own message. */
export const errors = {
	unexpected: 'Something went wrong. Try again.',
	no_answer: 'The server did not answer. Check your connection.',
	bad_answer: 'The server is having trouble. Try again in a moment.',
	no_such_server: 'No Rhythm Companion server answered at this address.',
	session_ended: 'You were signed out. Sign in again.',
}
