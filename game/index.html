<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Game stand-in · Rhythm Game Companion</title>
		<link rel="icon" href="data:," />
		<link rel="stylesheet" href="./src/style.css" />
		<script type="module" src="./src/main.ts"></script>
	</head>
	<body>
		<header>
			<span class="arrows" aria-hidden="true"><i></i><i></i><i></i><i></i></span>
			<strong>Game stand-in</strong>
			<a id="device-name" href="/game/" title="Change device"></a>
			<label><input id="network" type="checkbox" role="switch" checked />Network</label>
		</header>
		<div id="delivery" aria-live="polite">
			<span id="connection"></span>
			<span id="backlog"></span>
		</div>
		<main>
			<form id="setup" hidden>
				<h1>Switch on a game</h1>
				<p>This page plays the part of the rhythm game, so that you can try the app.</p>
				<fieldset>
					<legend>Played with</legend>
					<label><input type="radio" name="gameType" value="pad" checked />Pad</label>
					<label><input type="radio" name="gameType" value="keyboard" />Keyboard</label>
					<label><input type="radio" name="gameType" value="touch" />Touch</label>
				</fieldset>
				<fieldset>
					<legend>Place</legend>
					<label><input type="radio" name="place" value="home" checked />Home</label>
					<label><input type="radio" name="place" value="arcade" />Arcade</label>
				</fieldset>
				<button class="primary">Switch on</button>
			</form>

			<section id="sign-in" hidden>
				<canvas id="qr" role="img" aria-label="Sign-in QR code"></canvas>
				<div>
					<h1>Scan to sign in</h1>
					<p>
						Tap Scan in <a href="/app/" target="_blank">the app</a>, or type this code:
					</p>
					<output id="code" aria-label="Sign-in code"></output>
					<p class="waiting">Waiting for your phone</p>
				</div>
			</section>

			<form id="select" hidden>
				<div class="spread">
					<h1 id="greeting"></h1>
					<button value="sign-out">Sign out</button>
				</div>
				<div class="spread">
					<p id="result" role="status"></p>
					<select id="difficulty" aria-label="Difficulty"></select>
				</div>
				<label class="spread">
					Play a chart file (.sm or .ssc)
					<input id="file" type="file" accept=".sm,.ssc" />
				</label>
				<div
					id="file-charts"
					class="charts"
					role="group"
					aria-label="Charts in the file"
				></div>
				<div id="charts" class="charts" role="group" aria-label="Charts"></div>
				<button id="more" type="button" hidden>More charts</button>
			</form>

			<form id="song" hidden>
				<div id="stage">
					<span class="arrows dancing" aria-hidden="true"
						><i></i><i></i><i></i><i></i
					></span>
					<h1 id="song-title"></h1>
					<p id="song-details"></p>
					<label for="score">Score, from 0 to 1,000,000</label>
					<input id="score" type="number" min="0" max="1000000" value="950000" required />
					<div>
						<button class="primary" value="submit">Submit score</button>
						<button value="quit" formnovalidate>Quit song</button>
					</div>
				</div>
				<aside>
					<table aria-labelledby="board-title">
						<caption id="board-title">
							World leaderboard
						</caption>
						<tbody id="board"></tbody>
					</table>
					<p id="board-note"></p>
				</aside>
			</form>

			<p id="notice" role="alert"></p>
		</main>

		<template id="chart-row">
			<button class="chart">
				<b class="meter"></b>
				<span><strong class="title"></strong><small class="details"></small></span>
			</button>
		</template>
	</body>
</html>
