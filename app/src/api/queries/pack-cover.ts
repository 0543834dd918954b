import { getPackCover } from '@rhythm/core/contract/pack-sharing'
import { useQuery } from '@tanstack/react-query'
import { call } from '@/api/client'
import { SHORT_LIVED } from '@/api/route-hooks'

function toDataUri(picture: Blob): Promise<string> {
	return new Promise((resolve, reject) => {
		const reader = new FileReader()
		reader.onload = () => resolve(reader.result as string)
		reader.onerror = () => reject(new Error('The picture could not be read.'))
		reader.readAsDataURL(picture)
	})
}

/** The cover that a pack's `url` stands for, fetched with the session and kept only in memory. */
export function usePackCover(id: string, url: string): string | undefined {
	return useQuery({
		...SHORT_LIVED,
		meta: { ...SHORT_LIVED.meta, quiet: true },
		queryKey: [getPackCover.path, { id, url }],
		staleTime: Infinity,
		queryFn: ({ signal }) =>
			call(getPackCover, { params: { id } }, { signal, responseType: 'blob' }).then(
				toDataUri,
			),
	}).data
}
