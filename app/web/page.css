@import './fonts.css';

@font-face {
	font-family: MaterialDesignIcons;
	font-display: block;
	src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
	height: 100%;
	margin: 0;
	overflow: hidden;
}

body {
	background: #0e0d10;
	font-variant-numeric: tabular-nums;
}

/* A phone's width, also in a desktop window. */
#root {
	position: relative;
	display: flex;
	flex-direction: column;
	max-width: 480px;
	margin: auto;
}

/* Shown until the app draws. */
.launch {
	display: grid;
	gap: 12px;
	margin: auto;
	color: #a29fb8;
	font: 22px Figtree;
	text-align: center;

	i {
		color: #887bff;
		font: 48px MaterialDesignIcons;
	}

	strong {
		font-weight: 600;
	}
}

/*
 * A covered screen keeps its size, as on a phone. With `display: none` its list would measure every
 * row as empty, and go on mounting rows to fill the screen until React gave up.
 */
[aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}

* {
	scrollbar-width: none;
}

/* The field's own border shows the focus. */
input,
textarea {
	outline: none;
}

button {
	text-align: start;
}

/* A phone's text box grows with its text. */
textarea {
	field-sizing: content;
}
