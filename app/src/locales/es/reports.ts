export const reports = {
	title: {
		user: 'Reportar jugador',
		message: 'Reportar mensaje',
		pack: 'Reportar pack',
		play: 'Reportar puntuación',
	},
	hint: 'Solo los moderadores ven quién reporta.',
	reason: 'Motivo',
	reasons: {
		spam: 'Spam',
		abuse: 'Acoso',
		cheating_score: 'Puntuación con trampas',
		inappropriate_pack: 'Pack inapropiado',
		other: 'Otro',
	},
	note: 'Nota (opcional)',
	noteLength: '{{used}} de {{max}} caracteres',
	send: 'Enviar reporte',
	sent: 'Reporte enviado. Un moderador lo revisará.',
}
