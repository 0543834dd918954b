import { useNavigation } from '@react-navigation/native'
import type { Me } from '@rhythm/core/contract/accounts'
import { country, region, regionInCountry } from '@rhythm/core/contract/fields'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { saveAccount } from '@/api/mutations/account'
import { Button, EmptyState, Text, useLeaveGuard } from '@/components/common'
import { PlaceFields } from '@/components/Places/place-fields'
import { useServerForm } from '@/hooks/use-server-form'
import { useFormat } from '@/locales/format'
import { showToast } from '@/services/toast'

const schema = z.object({ country, region }).check(regionInCountry)

export function MoveForm({ me }: { me: Me }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const form = useServerForm({
		schema,
		defaultValues: { country: me.country, region: me.region },
		write: saveAccount,
		input: (place) => place,
		onSent: (_, place) => {
			const name = format.place(place.country, place.region)
			showToast('success', t('rankings.move.done', { place: name }))
			navigation.goBack()
		},
	})
	useLeaveGuard(form.unsent)

	if (me.nextMoveAt !== null) {
		return (
			<EmptyState
				testID='move-locked'
				icon='map-marker-outline'
				title={format.place(me.country, me.region)}
				hint={t('rankings.move.locked', { when: format.dateTime(me.nextMoveAt) })}
			/>
		)
	}
	return (
		<>
			<Text color='$muted'>{t('rankings.move.hint')}</Text>
			<PlaceFields control={form.control} />
			<Button
				writes
				testID='move-submit'
				variant='filled'
				label={t('rankings.move.submit')}
				disabled={!form.unsent && !form.sending}
				busy={form.sending}
				onPress={form.submit}
			/>
		</>
	)
}
