import { idle } from './idle.mts'

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }

type Props = Record<string, unknown>
type Dispatch = (handle: object, type: string, event: object) => void

export interface View {
	tag: number
	name: string
	props: Props
	children: View[]
	/** React's own record of the view, which events are sent to. */
	handle: object
}

function flatten(views: View[]): View[] {
	return views.flatMap((view) => [view, ...flatten(view.children)])
}

function withProps(view: View, props: Props): View {
	return { ...view, props: { ...view.props, ...props } }
}

export function textOf(views: View[]): string {
	const texts = flatten(views).filter(({ name }) => name === 'RCTRawText')
	return texts.map(({ props }) => String(props.text)).join(' ')
}

/** Holds the views that React commits. Nothing is laid out: each measures as the whole window. */
export class Screen {
	roots: View[] = []
	#dispatch: Dispatch = () => undefined

	/** The native side of React Native's renderer. */
	readonly fabric = idle({
		createNode: (tag: number, name: string, _: number, props: Props, handle: object): View => ({
			tag,
			name,
			props: { ...props },
			children: [],
			handle,
		}),
		cloneNodeWithNewProps: withProps,
		cloneNodeWithNewChildren: (view: View): View => ({ ...view, children: [] }),
		cloneNodeWithNewChildrenAndProps: (view: View, props: Props): View => ({
			...withProps(view, props),
			children: [],
		}),
		appendChild: (parent: View, child: View) => parent.children.push(child),
		createChildSet: (): View[] => [],
		appendChildToSet: (set: View[], child: View) => set.push(child),
		completeRoot: (_: number, set: View[]) => (this.roots = set),
		registerEventHandler: (dispatch: Dispatch) => (this.#dispatch = dispatch),
	})

	/** The module behind a view's `ref`. */
	readonly dom = idle({
		linkRootNode: () => ({}),
		getBoundingClientRect: () => [0, 0, WINDOW.width, WINDOW.height],
		measure: (_: View, answer: (...box: number[]) => void) =>
			answer(0, 0, WINDOW.width, WINDOW.height, 0, 0),
	})

	/** The last match, which is the one in front. */
	find(matches: (view: View) => boolean): View | undefined {
		return flatten(this.roots).filter(matches).at(-1)
	}

	send(view: View, type: string, event: object): void {
		this.#dispatch(view.handle, type, { target: view.tag, ...event })
	}

	tap(view: View): void {
		const touch = { identifier: 0, target: view.tag, pageX: 1, pageY: 1, timestamp: Date.now() }
		this.send(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] })
		this.send(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] })
	}
}
