import type { z } from 'zod'

/** The kinds of bearer token. A moderator's token is a session whose account has that role. */
export type TokenKind = 'session' | 'moderator' | 'operator' | 'gameKey' | 'device' | 'play'

/** One route of the API. The server validates with it, the app calls by it, OpenAPI comes from it. */
interface Definition {
	method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
	path: string
	summary: string
	/** The tokens that may call it, or `'none'` for an open route. */
	access: 'none' | readonly TokenKind[]
	/** Lets in a play token whose sign-in has ended, for the handler to judge. */
	takesEndedPlayTokens?: true
	params?: z.ZodObject
	query?: z.ZodType
	body?: z.ZodType
	/** The parts of a multipart body, which the handler reads as a stream. */
	form?: z.ZodObject
	/** Success bodies by status. The lowest status is the usual one; 204 is `z.undefined()`. */
	answers: Record<number, z.ZodType>
}

/** A program whose build strips the routes (app/babel/bare-routes.js) adds `bareRoutes` to this. */
export interface BuildSettings extends Record<never, never> {}

type IfBare<Then, Otherwise> = 'bareRoutes' extends keyof BuildSettings ? Then : Otherwise

declare const types: unique symbol

/** A stripped route. Its schemas are left as types only, under a key that no code can read. */
type Bare<D extends Definition> = Pick<D, 'method' | 'path' | 'access'> & { [types]: D }

export type Route<D extends Definition = Definition> = IfBare<Bare<D>, D>

/** A route that has all of these parts. */
export type RouteWith<Part extends keyof Definition> = Route<
	Definition & Required<Pick<Definition, Part>>
>

export type DefinitionOf<R extends Route> = IfBare<
	R extends { [types]: infer D extends Definition } ? D : never,
	R
>

type Variant<R extends Route> = Extract<Omit<DefinitionOf<R>, keyof R> & R, Definition>

export function route<const D extends Definition>(definition: D): Route<D>
/** A variant of another route, written as `{ ...other, path }`. */
export function route<const R extends Route & Partial<Definition>>(definition: R): Route<Variant<R>>
export function route(definition: object): object {
	return definition
}

type InputPart = 'params' | 'query' | 'body'
type AnswerSchema<R extends Route> = DefinitionOf<R>['answers'][keyof DefinitionOf<R>['answers']]

/** What a client sends. */
export type RouteInput<R extends Route> = {
	[Part in InputPart & keyof DefinitionOf<R>]: z.input<DefinitionOf<R>[Part]>
}
/** What a client receives: times are ISO strings. */
export type Answer<R extends Route> = z.input<AnswerSchema<R>>

/** What the server's handler receives. */
export type ParsedInput<R extends Route> = { [Part in InputPart & keyof R]: z.output<R[Part]> }
/** What the server's handler returns: times are Dates. */
export type ServedAnswer<R extends Route> = z.output<AnswerSchema<R>>

export function pathOf(definition: Route, params: Record<string, unknown> = {}): string {
	return definition.path.replace(/:(\w+)/g, (_, name: string) =>
		encodeURIComponent(String(params[name])),
	)
}
