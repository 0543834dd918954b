<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="robots" content="noindex" />
		<title>Rhythm Companion</title>
		<link rel="icon" href="../icon.svg" />
		<link rel="stylesheet" href="./invite.css" />
	</head>
	<body>
		<main data-testid="invitation">
			<img src="../icon.svg" alt="" width="112" height="112" />
			<h1 id="title"></h1>
			<p id="text"></p>
			<nav>
				<a id="open-app" data-testid="invitation-open-app" class="filled"></a>
				<a id="open-browser" data-testid="invitation-open-browser"></a>
			</nav>
			<p id="server"></p>
		</main>
		<script type="module" src="./main.ts"></script>
	</body>
</html>
