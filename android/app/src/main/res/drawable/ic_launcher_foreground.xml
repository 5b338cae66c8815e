<!-- Generated from src/assets/icon.svg by scripts/generateIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#ffffff"
        android:fillType="evenOdd"
        android:pathData="M41 32V76H40A4.5 4.5 0 0 1 35.5 71.5V36.5A4.5 4.5 0 0 1 40 32Z M43 32H67.5A5 5 0 0 1 72.5 37V71A5 5 0 0 1 67.5 76H43Z M50.8 39H58.4A8 8 0 0 1 65.68 43.7H68V46.1H66.35A8 8 0 0 1 66.35 47.9H68V50.3H65.68A8 8 0 0 1 58.4 55H54.8V62.5H50.8V50.3H48V47.9H50.8V46.1H48V43.7H50.8Z M54.8 42.2H57.8A4.8 4.8 0 0 1 61.29 43.7H54.8Z M54.8 46.1H62.51A4.8 4.8 0 0 1 62.51 47.9H54.8Z M54.8 50.3H61.29A4.8 4.8 0 0 1 57.8 51.8H54.8Z M49.8 67H66.2A1.3 1.3 0 0 1 66.2 69.6H49.8A1.3 1.3 0 0 1 49.8 67Z" />
</vector>
