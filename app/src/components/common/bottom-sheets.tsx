import {
	BottomSheetBackdrop,
	BottomSheetFlatList,
	BottomSheetHandle,
	BottomSheetModal,
	BottomSheetModalProvider,
	BottomSheetScrollView,
	BottomSheetTextInput,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
	type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet'
import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADIUS, SPACE } from '@/configs/styling/tokens'
import { usePalette } from '@/stores/theme'
import { IconButton } from './icon-button'
import { KEYBOARD_HABITS } from './keyboard-habits'
import {
	SheetPartsContext,
	type SheetParts,
	type SheetProps,
	type SheetsProps,
} from './sheet-parts'
import { XStack, YStack } from './stacks'
import { Text } from './text'
import { ToastDock } from './toast-dock'

const PARTS = {
	FlatList: BottomSheetFlatList,
	ScrollView: BottomSheetScrollView,
	TextInput: BottomSheetTextInput,
} as unknown as SheetParts
const TALL = ['88%']
/** The library's parts call themselves sliders, in English. A screen reader has the close button. */
const UNANNOUNCED = { accessible: false, accessibilityRole: null, accessibilityLabel: null }

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessible={false}
		/>
	)
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
	return <YStack pointerEvents='none' style={style} />
}

function Handle(props: BottomSheetHandleProps): ReactElement {
	return <BottomSheetHandle {...props} {...UNANNOUNCED} />
}

function BottomSheet({
	open,
	onClose,
	title,
	subtitle,
	tall = false,
	testID,
	children,
}: PropsWithChildren<SheetProps>): ReactElement {
	const { t } = useTranslation()
	const palette = usePalette()
	const insets = useSafeAreaInsets()
	const modal = useRef<BottomSheetModal>(null)
	const presented = useRef(false)

	useEffect(() => {
		if (open === presented.current) return
		presented.current = open
		Keyboard.dismiss()
		if (open) modal.current?.present()
		else modal.current?.dismiss()
	}, [open])

	// The newest listener hears Back first, so a lower sheet must not listen anew when it redraws.
	const onBack = useEffectEvent(onClose)
	useEffect(() => {
		if (!open || Platform.OS !== 'android') return undefined
		const back = BackHandler.addEventListener('hardwareBackPress', () => {
			onBack()
			return true
		})
		return () => back.remove()
	}, [open])

	function dismissed(): void {
		if (!presented.current) return
		presented.current = false
		onClose()
	}

	const content = (
		<YStack
			testID={testID}
			flex={tall ? 1 : undefined}
			paddingBottom={insets.bottom + (tall ? 0 : SPACE.lg)}
		>
			<XStack paddingLeft='$lg' paddingRight='$xs' paddingBottom='$xs'>
				<YStack flex={1}>
					<Text variant='title' role='heading' aria-level={2} numberOfLines={2}>
						{title}
					</Text>
					{subtitle !== undefined && <Text variant='quiet'>{subtitle}</Text>}
				</YStack>
				<IconButton
					testID={`${testID}-close`}
					icon='close'
					tone='muted'
					label={t('common.close')}
					onPress={onClose}
				/>
			</XStack>
			<SheetPartsContext value={PARTS}>{children}</SheetPartsContext>
			{open && <ToastDock />}
		</YStack>
	)

	return (
		<BottomSheetModal
			ref={modal}
			onDismiss={dismissed}
			stackBehavior='push'
			{...UNANNOUNCED}
			topInset={insets.top}
			snapPoints={tall ? TALL : undefined}
			enableDynamicSizing={!tall}
			keyboardBlurBehavior='restore'
			backdropComponent={Backdrop}
			backgroundComponent={Background}
			handleComponent={Handle}
			backgroundStyle={{ backgroundColor: palette.surface, borderRadius: RADIUS.lg }}
			handleIndicatorStyle={{ backgroundColor: palette.muted }}
		>
			{tall ? (
				content
			) : (
				<BottomSheetScrollView {...KEYBOARD_HABITS}>{content}</BottomSheetScrollView>
			)}
		</BottomSheetModal>
	)
}

/** Draws every `Sheet` over the app. */
export function BottomSheets({ sheets }: SheetsProps): ReactElement {
	return (
		<GestureHandlerRootView pointerEvents='box-none' style={StyleSheet.absoluteFill}>
			<BottomSheetModalProvider>
				{Object.entries(sheets).map(([id, sheet]) => (
					<BottomSheet key={id} {...sheet} />
				))}
			</BottomSheetModalProvider>
		</GestureHandlerRootView>
	)
}
