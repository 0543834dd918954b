@import '../fonts.css';

/* The script sets each colour from the app's palettes. */
body {
	display: grid;
	min-height: 100dvh;
	margin: 0;
	background: var(--background);
	color: var(--color);
	font:
		16px/1.4 Figtree,
		sans-serif;
	place-items: center;
}

main {
	display: grid;
	box-sizing: border-box;
	gap: 16px;
	width: min(100%, 400px);
	padding: 24px;
	overflow-wrap: anywhere;
	text-align: center;
}

img {
	margin: 0 auto 8px;
	border-radius: 24px;
}

h1,
p {
	margin: 0;
}

h1 {
	font-size: 28px;
	line-height: 1.2;
}

p {
	color: var(--muted);
}

nav {
	display: grid;
	gap: 12px;
	margin-top: 16px;
}

a {
	padding: 12px 16px;
	border: 1.5px solid var(--primary);
	border-radius: 10px;
	color: var(--primary);
	font-weight: 700;
	text-decoration: none;

	&.filled {
		background: var(--primary);
		color: var(--onPrimary);
	}

	&:active {
		scale: 0.96;
	}
}
