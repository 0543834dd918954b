import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'
import { SPACE } from '@/configs/styling/tokens'
import { coverLastTap } from '@/stores/second-tap'
import { onSessionEnd } from '@/stores/session'
import { Button } from './button'
import { SecondTapCover } from './second-tap-cover'
import { Card, YStack } from './stacks'
import { Text } from './text'

interface Question {
	title: string
	message?: string
	confirmLabel: string
	cancelLabel?: string
	destructive?: boolean
	onConfirm: () => void
	onCancel?: () => void
}

const useQuestion = create<{ question: Question | null }>(() => ({ question: null }))

function close(): void {
	useQuestion.setState({ question: null })
}

onSessionEnd(close)

/** Asks before something that is hard to undo. */
export function askToConfirm(question: Question): void {
	coverLastTap()
	useQuestion.setState({ question })
}

export function ConfirmDialogHost(): ReactElement | null {
	const { t } = useTranslation()
	const insets = useSafeAreaInsets()
	const { question } = useQuestion()
	if (!question) return null

	const answerWith = (act?: () => void) => (): void => {
		coverLastTap()
		close()
		act?.()
	}

	return (
		<Modal
			transparent
			statusBarTranslucent
			animationType='fade'
			aria-label={question.title}
			onRequestClose={answerWith(question.onCancel)}
		>
			{/* In large type a question can be taller than the screen. */}
			<ScrollView
				bounces={false}
				keyboardShouldPersistTaps='handled'
				contentContainerStyle={{ flexGrow: 1 }}
			>
				<YStack
					flexGrow={1}
					alignItems='center'
					justifyContent='center'
					paddingHorizontal='$xl'
					paddingVertical={SPACE.xl + Math.max(insets.top, insets.bottom)}
					backgroundColor='$scrim'
				>
					<Card testID='confirm-dialog' width='100%' maxWidth='$dialog' padding='$xl'>
						<Text variant='title' role='heading' aria-level={2}>
							{question.title}
						</Text>
						{question.message !== undefined && (
							<Text color='$muted'>{question.message}</Text>
						)}
						<YStack gap='$xs' marginTop='$sm'>
							<Button
								testID='confirm-dialog-confirm'
								variant='filled'
								tone={question.destructive ? 'danger' : 'primary'}
								label={question.confirmLabel}
								onPress={answerWith(question.onConfirm)}
							/>
							<Button
								testID='confirm-dialog-cancel'
								variant='plain'
								tone='color'
								label={question.cancelLabel ?? t('common.cancel')}
								onPress={answerWith(question.onCancel)}
							/>
						</YStack>
					</Card>
				</YStack>
			</ScrollView>
			<SecondTapCover />
		</Modal>
	)
}
