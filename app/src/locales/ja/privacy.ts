export const privacy = {
	title: 'プライバシー',
	summary: '公開範囲の設定',
	profile: 'プロフィールの公開範囲',
	profileHint:
		'範囲外の人には名前と画像だけが見えます。レートとスコアは常にランキングに載ります。',
	status: 'オンライン状態の公開範囲',
	statusHint:
		'プレイ中の曲と最終ログインが見えるのはフレンドだけです。範囲外の人にはオフラインと表示されます。',
	statusLimited: {
		friends: 'プロフィールがフレンド限定のため、状態もフレンドだけに見えます。',
		nobody: 'プロフィールが非公開のため、状態は誰にも見えません。',
	},
	audience: { everyone: '全員', friends: 'フレンド', nobody: '非公開' },
	appearOffline: '状態を隠す',
	seen: {
		online: 'オンラインと表示中',
		inGame: 'プレイ状況を表示中',
		offline: 'オフラインと表示中',
		hidden: '公開設定によりオフラインと表示',
		unknown: '未接続',
	},
	shareArcade: 'フレンドに店舗を表示',
	shareArcadeHint:
		'ゲーセンでプレイしてから1時間、フレンドに店舗名が表示されます。店舗ランキングには、この設定に関係なく、プロフィールを見られる人に名前が表示されます。',
	arcadeOffer: 'フレンドに店舗を表示しますか？',
	arcadeOfferHint:
		'ゲーセンでプレイしてから1時間、フレンドに店舗名が表示されます。プライバシー設定で変更できます。',
	arcadeAccept: '表示する',
	arcadeDecline: '表示しない',
	blocked: 'ブロックリスト',
	noneBlocked: 'ブロック中の人はいません',
	noneBlockedHint:
		'プロフィールを開くか、行を長押しするとブロックできます。相手には通知されません。',
}
