@import './screens.css';

@font-face {
	font-family: Figtree;
	src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}
@font-face {
	font-family: Figtree;
	font-weight: 700;
	src: url('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf');
}

:root {
	--ground: #19181c;
	--surface: #232129;
	--border: #3d3a4a;
	--muted: #a29fb8;
	--violet: #887bff;
	--mint: #57e9c9;
	--orange: #ff8a55;
	--pink: #ff5c9f;
	color-scheme: dark;
	accent-color: var(--violet);
	font:
		17px/1.4 Figtree,
		sans-serif;
	font-variant-numeric: tabular-nums;
}
* {
	box-sizing: border-box;
}
[hidden] {
	display: none !important;
}
:focus-visible {
	outline: 2px solid var(--mint);
	outline-offset: 2px;
}

body {
	display: grid;
	grid-template: auto auto 1fr / 100%;
	min-height: 100dvh;
	margin: 0;
	background: var(--ground);
}
header {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 12px;
	padding: 16px 20px;
	border-bottom: 1px solid var(--border);
}
header a {
	margin-left: auto;
}
header label {
	display: flex;
	align-items: center;
	gap: 8px;
	min-height: 44px;
	cursor: pointer;
}
#delivery:has(span:not(:empty)) {
	padding: 8px 20px;
	background: var(--orange);
	color: var(--ground);
	font-weight: 700;
	text-align: center;
}
main {
	width: min(100%, 840px);
	margin: auto;
	padding: 24px 20px;
}
h1 {
	margin: 0;
	font-size: clamp(1.6rem, 5vw, 2.6rem);
	line-height: 1.1;
	overflow-wrap: anywhere;
}
p,
small,
legend {
	color: var(--muted);
}
a {
	color: var(--violet);
}
button,
select,
::file-selector-button,
fieldset label {
	min-height: 48px;
	padding: 0 20px;
	border: 1px solid var(--border);
	border-radius: 12px;
	background: none;
	color: inherit;
	font: inherit;
	font-weight: 700;
	cursor: pointer;
}
select {
	background: var(--surface);
}
button:enabled:hover {
	border-color: var(--violet);
}
button:active {
	scale: 0.98;
}
.primary {
	border-color: var(--violet);
	background: var(--violet);
	color: var(--ground);
}
#notice {
	color: var(--orange);
	text-align: center;
}

/* The four steps of a dance pad: left, down, up, right. */
.arrows {
	display: inline-flex;
	gap: 0.2em;
}
.arrows i {
	width: 1em;
	height: 1em;
	background: currentColor;
	clip-path: polygon(50% 0, 100% 50%, 70% 50%, 70% 100%, 30% 100%, 30% 50%, 0 50%);
}
.arrows i:nth-child(1) {
	rotate: -90deg;
	color: var(--violet);
}
.arrows i:nth-child(2) {
	rotate: 180deg;
	color: var(--mint);
	--beat: 0.5s;
}
.arrows i:nth-child(3) {
	color: var(--orange);
	--beat: 1s;
}
.arrows i:nth-child(4) {
	rotate: 90deg;
	color: var(--pink);
	--beat: 1.5s;
}
