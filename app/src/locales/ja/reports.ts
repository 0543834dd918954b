export const reports = {
	title: {
		user: 'プレイヤーを通報',
		message: 'メッセージを通報',
		pack: 'パックを通報',
		play: 'スコアを通報',
	},
	hint: '通報者はモデレーターにだけ表示されます。',
	reason: '理由',
	reasons: {
		spam: 'スパム',
		abuse: '嫌がらせ',
		cheating_score: '不正スコア',
		inappropriate_pack: '不適切なパック',
		other: 'その他',
	},
	note: 'メモ（任意）',
	noteLength: '{{used}} / {{max}} 文字',
	send: '通報する',
	sent: '通報しました。モデレーターが確認します。',
}
