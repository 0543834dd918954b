import { FEED_SCOPES } from '@rhythm/core/contract/activity'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Heading, TopTabs, YStack } from '@/components/common'
import { useFeedScope } from '@/stores/feed-scope'

export function FeedHeading(): ReactElement {
	const { t } = useTranslation()
	return (
		<YStack>
			<Heading testID='feed-heading' title={t('feed.title')} />
			<TopTabs
				testID='feed-scope'
				tabs={FEED_SCOPES.map((value) => ({ value, label: t(`feed.scope.${value}`) }))}
				value={useFeedScope().scope}
				onChange={(scope) => useFeedScope.setState({ scope })}
			/>
		</YStack>
	)
}
