/** Loose, because plural keys differ by language. A test holds each one against the English. */
export interface Catalogue {
	[key: string]: string | Catalogue
}
