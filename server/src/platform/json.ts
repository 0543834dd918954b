const COMMA = ','.charCodeAt(0)

function enclose(open: string, parts: readonly Buffer[], close: string): Buffer {
	const commas = Math.max(0, parts.length - 1)
	const bytes = Buffer.allocUnsafe(parts.reduce((size, part) => size + part.length, commas + 2))
	let end = bytes.write(open)
	for (const part of parts) {
		if (end > 1) bytes[end++] = COMMA
		bytes.set(part, end)
		end += part.length
	}
	bytes.write(close, end)
	return bytes
}

/**
 * A value that has been serialised and keeps its type, so a handler can answer with it in place of
 * the value. Use it only where a benchmark shows that serialising is the cost.
 */
export class Json<Value> {
	/** Never set. It lets the compiler tell the JSON of one type from that of another. */
	declare protected readonly valueType: Value

	private constructor(readonly bytes: Buffer) {}

	static of<Value extends NonNullable<unknown> | null>(value: Value): Json<Value> {
		return new Json(Buffer.from(JSON.stringify(value)))
	}

	static array<Item>(items: readonly Json<Item>[]): Json<Item[]> {
		const parts = items.map(({ bytes }) => bytes)
		return new Json(enclose('[', parts, ']'))
	}

	/** An object of which some fields are already serialised. */
	static object<Value extends object>(fields: {
		[Name in keyof Value]: NoInfer<Value[Name]> | Json<NoInfer<Value[Name]>>
	}): Json<Value> {
		const chunks: Buffer[] = []
		let text = '{'
		let separator = ''
		for (const [name, field] of Object.entries<unknown>(fields)) {
			if (field === undefined) continue
			text += `${separator}${JSON.stringify(name)}:`
			separator = ','
			if (field instanceof Json) {
				chunks.push(Buffer.from(text), field.bytes)
				text = ''
			} else text += JSON.stringify(field)
		}
		return new Json(Buffer.concat([...chunks, Buffer.from(`${text}}`)]))
	}

	/** This object with more fields, which it must not have already. */
	with<More extends object>(this: Json<object>, more: More): Json<Value & More> {
		const members = [Json.of(more), this].map(({ bytes }) => bytes.subarray(1, -1))
		return new Json(
			enclose(
				'{',
				members.filter(({ length }) => length > 0),
				'}',
			),
		)
	}
}
