import { appLink, browserLink, invitationIn } from '@rhythm/core/rules/invitation'
import { PALETTES } from '@/configs/styling/palettes'
import en from '@/locales/en/text/invitation-page.json'
import es from '@/locales/es/text/invitation-page.json'
import ja from '@/locales/ja/text/invitation-page.json'
import type { LanguageTag } from '@/locales/languages'

// This page loads none of the app, so that it opens at once on a weak signal. It asks the server
// nothing, and so can name nobody.
const TEXTS: Record<LanguageTag, typeof en> = { en, es, ja }

function show(id: string, text: string, link?: string): void {
	const element = document.getElementById(id) as HTMLElement
	element.textContent = text
	if (link) element.setAttribute('href', link)
}

const tags = navigator.languages.map((tag) => new Intl.Locale(tag).language)
const language = tags.find((tag): tag is LanguageTag => tag in TEXTS) ?? 'en'
const texts = TEXTS[language]
const invitation = invitationIn(location.href)

document.documentElement.lang = language
show('title', texts.title)
show('text', invitation ? texts.text : texts.incomplete)
show('server', texts.server.replace('{{address}}', location.host))
show('open-browser', texts.openBrowser, invitation ? browserLink(invitation) : '/app/')
if (invitation) show('open-app', texts.openApp, appLink(invitation))
else document.getElementById('open-app')?.remove()

for (const name of ['background', 'color', 'muted', 'primary', 'onPrimary'] as const) {
	const colour = `light-dark(${PALETTES.light[name]}, ${PALETTES.dark[name]})`
	document.documentElement.style.setProperty(`--${name}`, colour)
}
document.documentElement.style.colorScheme = 'light dark'
