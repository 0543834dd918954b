export const home = {
	title: 'Inicio',
	openProfile: 'Abrir tu perfil',
	xp: '{{xp}} XP',
	xpToNext: '{{xp}} XP para nivel {{level}}',
	signedInTo: 'Sesión abierta en',
	signOut: 'Salir',
	signOutOf: 'Cerrar sesión en {{device}}',
	signedOutOf: 'Sesión cerrada en {{device}}',
	noScores: 'Aún no hay puntuaciones',
	noScoresHint: 'Escanea el código de la pantalla de acceso del juego y juega un chart.',
	scanToPlay: 'Escanear para entrar',
	passwordCleared: '¿Crear otra contraseña?',
	passwordClearedHint:
		'Tu código confirmó este correo, así que la contraseña anterior ya no sirve.',
	setPassword: 'Crearla',
	notNow: 'Ahora no',
}
