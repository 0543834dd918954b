import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query'
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { Platform, View } from 'react-native'
import { ThemeProvider } from '@/components/Shell/theme-provider'
import { SIZE } from '@/configs/styling/tokens'
import '@/locales'
import { QueryList } from './query-list'
import { Text } from './text'

// Other tests take a FlatList. Here Legend List's own code runs, over views that report a size.
jest.unmock('@legendapp/list/react-native')
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }))

const SCREEN = { width: 390, height: 10 * SIZE.row }
const ROW_COUNT = 500
let answers: ((rows: string[]) => void)[]

const rowsNamed = (name: string) => Array.from({ length: ROW_COUNT }, (_, at) => `${name} ${at}`)
const nativeView = (type: string) => screen.UNSAFE_getByType(type)
const spinner = () =>
	nativeView(Platform.OS === 'ios' ? 'RCTRefreshControl' : 'AndroidSwipeRefreshLayout')

function Rows() {
	const query = useQuery({
		queryKey: ['rows'],
		queryFn: () => new Promise<string[]>((answer) => answers.push(answer)),
	})
	return (
		<QueryList
			testID='rows'
			query={query}
			rows={query.data}
			keyExtractor={(row) => row}
			renderRow={(row) => <Text testID='row'>{row}</Text>}
			empty={{ icon: 'magnify', title: 'No rows' }}
		/>
	)
}

beforeEach(async () => {
	answers = []
	jest.mocked(View.prototype.measure).mockImplementation(function measure(answer) {
		answer(0, 0, SCREEN.width, this.props.onScroll ? SCREEN.height : SIZE.row)
	})
	const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
	render(
		<ThemeProvider>
			<QueryClientProvider client={client}>
				<Rows />
			</QueryClientProvider>
		</ThemeProvider>,
	)
	await waitFor(() => expect(answers).toHaveLength(1))
	answers[0](rowsNamed('old'))
	await waitFor(() => expect(screen.getByText('old 9')).toBeVisible())
})

test('draws only the rows near the screen, and follows a scroll', async () => {
	expect(screen.getAllByTestId('row').length).toBeLessThan(40)
	fireEvent.scroll(nativeView('RCTScrollView'), {
		nativeEvent: {
			contentOffset: { x: 0, y: 300 * SIZE.row },
			contentSize: { ...SCREEN, height: ROW_COUNT * SIZE.row },
			layoutMeasurement: SCREEN,
		},
	})
	await screen.findByText('old 305')
	expect(screen.getAllByTestId('row').length).toBeLessThan(40)
})

test('a pull spins until the new rows have come', async () => {
	fireEvent(spinner(), 'refresh')
	await waitFor(() => expect(answers).toHaveLength(2))
	await waitFor(() => expect(spinner()).toHaveProp('refreshing', true))
	expect(screen.getByText('old 0')).toBeVisible()

	answers[1](rowsNamed('new'))
	await screen.findByText('new 0')
	await waitFor(() => expect(spinner()).toHaveProp('refreshing', false))
})

test('a drag closes the keyboard', () => {
	expect(nativeView('RCTScrollView')).toHaveProp('keyboardDismissMode', 'on-drag')
})
