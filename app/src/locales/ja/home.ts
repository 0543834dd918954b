export const home = {
	title: 'ホーム',
	openProfile: '自分のプロフィールを開く',
	xp: '{{xp}} XP',
	xpToNext: 'Lv{{level}}まで {{xp}} XP',
	signedInTo: 'ログイン中',
	signOut: 'ログアウト',
	signOutOf: '{{device}}からログアウト',
	signedOutOf: '{{device}}からログアウトしました',
	noScores: 'スコアはまだありません',
	noScoresHint: 'ゲームのログイン画面のコードをスキャンして、プレイしましょう。',
	scanToPlay: 'スキャンしてログイン',
	passwordCleared: '新しいパスワードを設定しますか？',
	passwordClearedHint:
		'コードでメールアドレスを確認したため、以前のパスワードは無効になりました。',
	setPassword: '設定する',
	notNow: 'あとで',
}
