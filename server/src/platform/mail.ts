import { createTransport } from 'nodemailer'
import { SECOND } from './clock'

export interface Mail {
	to: string
	subject: string
	text: string
}

export type SendMail = (mail: Mail) => Promise<void>

export function smtpMailer(url: string, from: string): SendMail {
	const transport = createTransport({
		url,
		connectionTimeout: 10 * SECOND,
		greetingTimeout: 10 * SECOND,
		socketTimeout: 20 * SECOND,
	})
	return async ({ to, subject, text }) => {
		await transport.sendMail({ from, to: { name: '', address: to }, subject, text })
	}
}
