#setup,
#stage {
	display: grid;
	gap: 20px;
	max-width: 480px;
	margin: auto;
}
:is(#setup, #stage) p {
	margin: 0;
}
fieldset {
	display: flex;
	flex-wrap: wrap;
	gap: 8px;
	margin: 0;
	padding: 8px 0 0;
	border: 0;
}
fieldset label {
	display: flex;
	flex: 1;
	align-items: center;
	gap: 8px;
}
fieldset label:has(:checked) {
	border-color: var(--violet);
	background: var(--surface);
}

#sign-in {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	justify-content: center;
	gap: 24px 48px;
}
#qr {
	max-width: 100%;
	height: auto !important;
	border-radius: 20px;
}
#sign-in:has(#code:empty) :is(#qr, .waiting) {
	visibility: hidden;
}
#code {
	font-size: clamp(2rem, 9vw, 3.2rem);
	font-weight: 700;
	letter-spacing: 0.08em;
	white-space: nowrap;
}
.waiting::before {
	content: '● ';
	color: var(--mint);
}

.spread {
	display: flex;
	align-items: center;
	justify-content: space-between;
	gap: 16px;
	margin-bottom: 12px;
}
.spread button {
	flex: none;
}
label.spread {
	flex-wrap: wrap;
}
#file {
	max-width: 100%;
	font: inherit;
}
#result {
	color: var(--mint);
}
.charts {
	display: grid;
	grid-template-columns: repeat(auto-fill, minmax(min(100%, 300px), 1fr));
	gap: 8px;
	margin-bottom: 16px;
}
#file-charts:not(:empty) {
	padding-bottom: 16px;
	border-bottom: 1px solid var(--border);
}
.chart:disabled {
	border-style: dashed;
	cursor: default;
}
#charts:empty::before {
	content: 'No charts here.';
}
.chart {
	display: flex;
	align-items: center;
	gap: 12px;
	padding: 8px;
	text-align: left;
}
.chart small {
	display: block;
	font-weight: 400;
}
.meter {
	flex: 0 0 44px;
	border-radius: 8px;
	background: var(--violet);
	color: var(--ground);
	line-height: 44px;
	text-align: center;
}
[data-game-type='keyboard'] .meter {
	background: var(--mint);
}
[data-game-type='touch'] .meter {
	background: var(--pink);
}

#song {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr));
	align-items: center;
	gap: 32px;
}
#song aside {
	padding: 16px 20px;
	border-radius: 12px;
	background: var(--surface);
}
table {
	width: 100%;
	border-collapse: collapse;
}
caption {
	padding-bottom: 8px;
	font-weight: 700;
	text-align: left;
}
td {
	padding: 2px 4px;
}
td:nth-child(2) {
	width: 100%;
	overflow-wrap: anywhere;
}
td:nth-child(3) {
	text-align: right;
}
tr[aria-current] {
	color: var(--mint);
	font-weight: 700;
}
#board-note {
	margin: 8px 0 0;
}
#stage {
	justify-items: center;
	text-align: center;
}
#score {
	width: 7em;
	padding: 8px;
	border: 1px solid var(--border);
	border-radius: 12px;
	background: var(--surface);
	font: inherit;
	font-size: 2rem;
	font-weight: 700;
	text-align: center;
}
.dancing {
	font-size: 3rem;
}
@media (prefers-reduced-motion: no-preference) {
	.dancing i,
	.waiting::before {
		animation: step 2s var(--beat, 0s) infinite;
	}
}
@keyframes step {
	50% {
		opacity: 0.25;
	}
}
