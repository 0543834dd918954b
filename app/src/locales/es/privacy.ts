export const privacy = {
	title: 'Privacidad',
	summary: 'Quién ve tu perfil y tu estado',
	profile: 'Quién ve tu perfil',
	profileHint:
		'Los demás solo ven tu nombre y tu foto. Tu rating y tus puntuaciones siempre salen en las clasificaciones.',
	status: 'Quién ve que estás en línea',
	statusHint:
		'Solo tus amigos ven qué juegas y tu última conexión. Para quien no puede verte, apareces sin conexión.',
	statusLimited: {
		friends: 'Tu perfil es solo para amigos, así que solo ellos ven tu estado.',
		nobody: 'Tu perfil está oculto, así que nadie ve tu estado.',
	},
	audience: { everyone: 'Todos', friends: 'Amigos', nobody: 'Nadie' },
	appearOffline: 'Modo invisible',
	seen: {
		online: 'Tus amigos te ven en línea',
		inGame: 'Tus amigos ven qué juegas',
		offline: 'Te ven sin conexión',
		hidden: 'Te ven sin conexión, por tu privacidad',
		unknown: 'Sin conexión',
	},
	shareArcade: 'Mostrar mi arcade a amigos',
	shareArcadeHint:
		'Tras jugar en un arcade, tus amigos ven su nombre durante una hora. En las tablas de cada arcade te ve igualmente quien pueda ver tu perfil.',
	arcadeOffer: '¿Mostrar tu arcade a tus amigos?',
	arcadeOfferHint:
		'Tras jugar en un arcade, tus amigos verían su nombre durante una hora. Puedes cambiarlo en Privacidad.',
	arcadeAccept: 'Mostrar',
	arcadeDecline: 'No mostrar',
	blocked: 'Jugadores bloqueados',
	noneBlocked: 'No hay bloqueados',
	noneBlockedHint:
		'Para bloquear a alguien, abre su perfil o mantén pulsada su fila. Nunca se le avisa.',
}
