/** Tests and their support code: linted, but free of the rules about source. */
export const TESTS = ['**/*.{test,spec}.{js,ts,tsx}', 'app/jest/**', 'server/test/**', 'e2e/**']
