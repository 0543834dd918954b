import { iso31662 } from 'iso-3166/2.js'
import { isRegionOf } from './places'

/** The data files every council directly under GB. A council that is not listed here is English. */
const UK_COUNCILS = {
	'GB-NIR': 'ABC AND ANN BFS CCG DRS FMO LBC MEA MUL NMD',
	'GB-SCT':
		'ABD ABE AGB ANS CLK DGY DND EAY EDH EDU ELN ELS ERW FAL FIF GLG HLD IVC MLN MRY NAY NLK ORK PKN RFW SAY SCB SLK STG WDU WLN ZET',
	'GB-WLS':
		'AGY BGE BGW CAY CGN CMN CRF CWY DEN FLN GWN MON MTY NTL NWP PEM POW RCT SWA TOF VGL WRX',
}

/** ISO gave Paris a new code, and people still write the old one. */
const RECODED: Record<string, string> = { 'FR-75': 'FR-75C' }

function nationOf(council: string): string {
	const nation = Object.entries(UK_COUNCILS).find(([, codes]) => codes.includes(council.slice(3)))
	return nation?.[0] ?? 'GB-ENG'
}

/** The region that holds an ISO 3166-2 subdivision, such as ES-MD for ES-M. Other text is unchanged. */
export function topLevelRegion(code: string): string {
	if (isRegionOf(code.slice(0, 2), code)) return code
	const parent = iso31662.find((each) => each.code === (RECODED[code] ?? code))?.parent
	if (parent === 'GB') return nationOf(code)
	return parent?.includes('-') ? topLevelRegion(parent) : code
}
