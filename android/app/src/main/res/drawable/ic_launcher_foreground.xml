<!-- The paths of src/assets/logo.svg, centred in the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#7CC4BF" android:pathData="M5,14 L27,7 L27,34 L5,41 Z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.86" android:pathData="M20,14 L43,7 L43,34 L20,41 Z" />
    </group>
</vector>
