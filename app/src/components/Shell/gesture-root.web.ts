/** Only sheets use the gesture library, and they bring a root of their own when they load. */
export { Fragment as GestureRoot } from 'react'
