export const feed = {
	title: 'アクティビティ',
	scope: { friends: 'フレンド', everyone: '全員' },
	empty: 'プレイ履歴はありません',
	emptyHint: {
		friends: '自分とフレンドのプレイがリアルタイムで表示されます。',
		everyone: 'プレイがリアルタイムで表示されます。',
	},
	justNow: 'たった今',
}
