import type { PropsWithChildren, ReactElement } from 'react'
import { Cover, Text, Touchable, YStack } from '@/components/common'

interface AlbumHeadProps {
	id: string
	coverUrl: string | null
	title: string
	/** The author of a pack, or the pack of a song. */
	link: { testID: string; label: string; onPress: () => void } | null
	facts: string
}

/** The top of a pack's or a song's page. */
export function AlbumHead({
	id,
	coverUrl,
	title,
	link,
	facts,
	children,
}: PropsWithChildren<AlbumHeadProps>): ReactElement {
	return (
		<YStack testID='album-head' gap='$md' paddingHorizontal='$lg' paddingVertical='$md'>
			<YStack alignItems='center'>
				<Cover id={id} url={coverUrl} size='xxl' />
				<Text
					variant='heading'
					role='heading'
					aria-level={2}
					textAlign='center'
					marginTop='$md'
					marginBottom={link ? '$none' : '$xs'}
					maxWidth='100%'
				>
					{title}
				</Text>
				{link && (
					<Touchable testID={link.testID} onPress={link.onPress}>
						<YStack minHeight='$touch' minWidth='$touch' justifyContent='center'>
							<Text variant='strong' color='$primary' textAlign='center'>
								{link.label}
							</Text>
						</YStack>
					</Touchable>
				)}
				<Text variant='quiet' textAlign='center'>
					{facts}
				</Text>
			</YStack>
			{children}
		</YStack>
	)
}
