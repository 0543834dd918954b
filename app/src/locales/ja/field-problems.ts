export const fieldProblems = {
	required: '入力してください。',
	too_long: '長すぎます。',
	text_characters: '保存できない文字が含まれています。',
	email_invalid: 'name@example.com のようなアドレスを入力してください。',
	password_length: '8〜200文字で入力してください。',
	password_or_code: 'パスワードかワンタイムコードのどちらかを入力してください。',
	one_time_code_format: 'メールに記載の8桁の数字を入力してください。',
	name_length: '3〜20文字で入力してください。',
	name_characters: '制御文字や見えない文字は使えません。',
	name_reserved: 'この名前は使えません。',
	country_unknown: '国を選んでください。',
	region_unknown: 'その国の地域を選んでください。',
}
