import { QueryClient, QueryClientProvider, useInfiniteQuery } from '@tanstack/react-query'
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { ThemeProvider } from '@/components/Shell/theme-provider'
import '@/locales'
import { tap } from '../../../jest/gestures'
import { QueryList } from './query-list'
import { Text } from './text'

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }))

const LAST_PAGE = 2
let asked: { page: number; answer: (rows: string[]) => void; fail: (error: Error) => void }[]

function Letters() {
	const query = useInfiniteQuery({
		queryKey: ['letters'],
		queryFn: ({ pageParam: page }) =>
			new Promise<string[]>((answer, fail) => asked.push({ page, answer, fail })),
		initialPageParam: 1,
		getNextPageParam: (_rows, _pages, page) => (page < LAST_PAGE ? page + 1 : null),
	})
	return (
		<QueryList
			testID='letters'
			query={query}
			rows={query.data?.pages.flat()}
			keyExtractor={(letter) => letter}
			renderRow={(letter) => <Text testID='letter'>{letter}</Text>}
			empty={{ icon: 'magnify', title: 'No letters' }}
		/>
	)
}

async function request(count: number) {
	await waitFor(() => expect(asked).toHaveLength(count))
	return asked[count - 1]!
}

const letters = () => screen.queryAllByTestId('letter').map((row) => row.props.children)
const reachEnd = () => fireEvent(screen.getByText('a'), 'endReached')

beforeEach(() => {
	asked = []
	const client = new QueryClient({
		defaultOptions: { queries: { retry: false, gcTime: Infinity } },
	})
	render(
		<ThemeProvider>
			<QueryClientProvider client={client}>
				<Letters />
			</QueryClientProvider>
		</ThemeProvider>,
	)
})

async function showFirstPage() {
	;(await request(1)).answer(['a', 'b'])
	await screen.findByText('a')
}

test('loads the next page once at the end, and nothing after the last', async () => {
	await showFirstPage()
	reachEnd()
	const second = await request(2)
	reachEnd()
	second.answer(['c'])
	await screen.findByText('c')
	reachEnd()
	expect(letters()).toEqual(['a', 'b', 'c'])
	expect(asked.map(({ page }) => page)).toEqual([1, 2])
})

test('a page that fails keeps the rows, and Retry asks for that page', async () => {
	await showFirstPage()
	reachEnd()
	;(await request(2)).fail(new Error('lost'))
	await tap('retry-page')
	expect(letters()).toEqual(['a', 'b'])
	const again = await request(3)
	again.answer(['c'])
	await screen.findByText('c')
	expect(again.page).toBe(2)
	expect(screen.queryByTestId('retry-page')).toBeNull()
})

test('goes from loading to an error, and after Retry to empty', async () => {
	expect(screen.getByTestId('skeleton')).toBeTruthy()
	;(await request(1)).fail(new Error('lost'))
	await tap('retry')
	;(await request(2)).answer([])
	expect(await screen.findByText('No letters')).toBeTruthy()
})
