<!-- Written by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M36.3,73.2 C26.6,63.4 26.6,47.6 36.3,37.8 C46.1,28.1 61.9,28.1 71.7,37.8 C81.4,47.6 81.4,63.4 71.7,73.2" android:strokeColor="#B1F0F7" android:strokeWidth="5" android:strokeLineCap="round" />
        <path android:pathData="M54,74 L54,57" android:strokeColor="#FFFFFF" android:strokeWidth="3.6" android:strokeLineCap="round" />
        <path android:pathData="M54,62 C45,63 39,57.5 39,49 C48,48.5 54,53 54,62 Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M53,57.5 C52.5,47.5 58.5,41.5 68,42 C68.5,51.5 63,58 53,57.5 Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M46,74 L62,74" android:strokeColor="#FFFFFF" android:strokeWidth="3.6" android:strokeLineCap="round" />
    </group>
</vector>
