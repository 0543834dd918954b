<!-- Drawn by scripts/draw-icon.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="0">
        <path android:pathData="M45 36l9-9 9 9M54 28v16" android:strokeColor="#57E9C9"
            android:strokeWidth="5.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
    <group android:pivotX="54" android:pivotY="54" android:rotation="90">
        <path android:pathData="M45 36l9-9 9 9M54 28v16" android:strokeColor="#887BFF"
            android:strokeWidth="5.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
    <group android:pivotX="54" android:pivotY="54" android:rotation="180">
        <path android:pathData="M45 36l9-9 9 9M54 28v16" android:strokeColor="#887BFF"
            android:strokeWidth="5.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
    <group android:pivotX="54" android:pivotY="54" android:rotation="270">
        <path android:pathData="M45 36l9-9 9 9M54 28v16" android:strokeColor="#887BFF"
            android:strokeWidth="5.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
