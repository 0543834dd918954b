@font-face {
	font-family: Figtree;
	font-weight: 400;
	src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}

@font-face {
	font-family: Figtree;
	font-weight: 600;
	src: url('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
}

@font-face {
	font-family: Figtree;
	font-weight: 700;
	src: url('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf');
}
