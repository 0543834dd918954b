export const feed = {
	title: 'Actividad',
	scope: { friends: 'Amigos', everyone: 'Todos' },
	empty: 'No hay partidas',
	emptyHint: {
		friends: 'Tus partidas y las de tus amigos aparecen aquí al momento.',
		everyone: 'Las partidas aparecen aquí al momento.',
	},
	justNow: 'Ahora',
}
