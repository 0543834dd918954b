export const alerts = {
	title: 'Notificaciones',
	summary: 'Elige qué avisos recibes',
	onlyWhileOpen: 'Los avisos solo llegan con la app abierta.',
	kinds: {
		favourites: 'Favoritos',
		friendRequests: 'Solicitudes de amistad',
		friendPassed: 'Un amigo te supera',
		messages: 'Mensajes',
	},
	hints: {
		favourites:
			'Cuando uno se conecta o empieza a jugar. Como mucho, un aviso por favorito cada 30 minutos.',
		friendRequests: 'Cuando alguien te pide amistad.',
		friendPassed: 'Cuando un amigo te supera en el ranking mundial.',
		messages: 'Cuando alguien te escribe.',
	},
	sendTest: 'Enviar aviso de prueba',
	test: 'Así se ve un aviso.',
	open: 'Ver',
	online: '{{name}} está en línea',
	playing: '{{name}} empezó a jugar',
	arrivals: {
		two: '{{name}} y {{other}} están en línea',
		many: '{{name}} y {{count}} favoritos más están en línea',
	},
	requests: {
		two: '{{name}} y {{other}} te piden amistad',
		many: '{{name}} y {{count}} jugadores más te piden amistad',
	},
	request: '{{name}} te pide amistad',
}
