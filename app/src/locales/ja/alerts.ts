export const alerts = {
	title: '通知',
	summary: '受け取る通知を選ぶ',
	onlyWhileOpen: 'アプリを開いている間だけ届きます。',
	kinds: {
		favourites: 'お気に入り',
		friendRequests: 'フレンド申請',
		friendPassed: '順位の逆転',
		messages: 'メッセージ',
	},
	hints: {
		favourites: 'オンラインになったときやプレイを始めたとき。1人につき30分に1回までです。',
		friendRequests: 'フレンド申請が届いたとき。',
		friendPassed: '世界ランキングでフレンドに抜かれたとき。',
		messages: 'メッセージが届いたとき。',
	},
	sendTest: 'テスト通知を送る',
	test: '通知はこのように表示されます。',
	open: '見る',
	online: '{{name}}さんがオンラインです',
	playing: '{{name}}さんがプレイを始めました',
	arrivals: {
		two: '{{name}}さんと{{other}}さんがオンラインです',
		many: '{{name}}さんほか{{count}}人のお気に入りがオンラインです',
	},
	requests: {
		two: '{{name}}さんと{{other}}さんからフレンド申請が届きました',
		many: '{{name}}さんほか{{count}}人からフレンド申請が届きました',
	},
	request: '{{name}}さんからフレンド申請が届きました',
}
