<!-- Written by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M34.55,74.95 A27.5,27.5 0 1 1 73.45,74.95 A2.5,2.5 0 0 1 69.91,71.41 A22.5,22.5 0 1 0 38.09,71.41 A2.5,2.5 0 0 1 34.55,74.95 Z" android:fillColor="#B1F0F7" />
        <path android:pathData="M54,74 L54,57" android:strokeColor="#FFFFFF" android:strokeWidth="3.6" android:strokeLineCap="round" />
        <path android:pathData="M54,62 C45,63 39,57.5 39,49 C48,48.5 54,53 54,62 Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M53,57.5 C52.5,47.5 58.5,41.5 68,42 C68.5,51.5 63,58 53,57.5 Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M46,74 L62,74" android:strokeColor="#FFFFFF" android:strokeWidth="3.6" android:strokeLineCap="round" />
    </group>
</vector>
