export const fieldProblems = {
	required: 'Completa este campo.',
	too_long: 'Es demasiado largo.',
	text_characters: 'Tiene un carácter que no se puede guardar.',
	email_invalid: 'Escribe un correo, como nombre@example.com.',
	password_length: 'Usa de 8 a 200 caracteres.',
	password_or_code: 'Indica una contraseña o un código de un solo uso.',
	one_time_code_format: 'Escribe los 8 dígitos del correo.',
	name_length: 'Usa de 3 a 20 caracteres.',
	name_characters: 'No uses caracteres de control ni invisibles.',
	name_reserved: 'Ese nombre está reservado.',
	country_unknown: 'Elige un país.',
	region_unknown: 'Elige una región de ese país.',
}
