import type { getPackCover } from '@rhythm/core/contract/pack-sharing'
import type { getReportedPicture } from '@rhythm/core/contract/reports'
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

/** The picture that `url` stands for, fetched with the session and kept only in memory. */
export function usePrivatePicture(
	route: typeof getPackCover | typeof getReportedPicture,
	id: string,
	url: string,
): string | undefined {
	return useQuery({
		...SHORT_LIVED,
		meta: { ...SHORT_LIVED.meta, quiet: true },
		queryKey: [route.path, { id, url }],
		staleTime: Infinity,
		queryFn: ({ signal }) =>
			call(route, { params: { id } }, { signal, responseType: 'blob' }).then(toDataUri),
	}).data
}
