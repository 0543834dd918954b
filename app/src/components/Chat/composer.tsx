import { MAX_MESSAGE_LENGTH } from '@rhythm/core/contract/chat'
import { characterCount, isBlank } from '@rhythm/core/rules/text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton, Input, Text, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { setDraft, useDraft } from '@/stores/chat'

const COUNTER_FROM = 0.9 * MAX_MESSAGE_LENGTH

interface ComposerProps {
	conversationId: string
	onSend: (text: string) => void
}

/** A long paste is kept whole, to be cut by its writer. */
export function Composer({ conversationId, onSend }: ComposerProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const draft = useDraft(conversationId)
	const text = draft.trim()
	const length = characterCount(text)
	const tooLong = length > MAX_MESSAGE_LENGTH

	function send(): void {
		onSend(text)
		setDraft(conversationId, '')
	}

	return (
		<YStack gap='$xs' paddingVertical='$sm' paddingLeft='$lg' paddingRight='$sm'>
			{length >= COUNTER_FROM && (
				<Text
					testID='message-length'
					variant='caption'
					color={tooLong ? '$danger' : '$muted'}
				>
					{t(tooLong ? 'chat.tooLong' : 'chat.length', {
						length: format.number(length),
						max: format.number(MAX_MESSAGE_LENGTH),
					})}
				</Text>
			)}
			<XStack gap='$xs' alignItems='flex-end'>
				<YStack flex={1}>
					<Input
						multiline
						grows
						testID='message-field'
						label={t('chat.field')}
						placeholder={t('chat.field')}
						invalid={tooLong}
						value={draft}
						onChangeText={(typed) => setDraft(conversationId, typed)}
					/>
				</YStack>
				<IconButton
					writes
					testID='send-message'
					icon='send'
					label={t('chat.send')}
					disabled={isBlank(text) || tooLong}
					onPress={send}
				/>
			</XStack>
		</YStack>
	)
}
