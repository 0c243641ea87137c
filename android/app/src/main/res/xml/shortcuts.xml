<?xml version="1.0" encoding="utf-8"?>
<!-- Every entry opens a link that docs/automation.md describes. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="meshfolio://open{?item}" />
      <parameter android:key="item" android:name="thing.name" />
    </intent>
  </capability>

  <!-- The spoken feature selects one of the shortcuts below, whose own intent then runs. -->
  <capability android:name="actions.intent.OPEN_APP_FEATURE" />

  <shortcut
    android:icon="@drawable/shortcut_search"
    android:shortcutId="search"
    android:shortcutLongLabel="@string/shortcut_search_long"
    android:shortcutShortLabel="@string/shortcut_search_short">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="meshfolio://search"
      android:targetClass="app.meshfolio.automation.ShortcutActivity"
      android:targetPackage="app.meshfolio" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_search_phrases" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:icon="@drawable/shortcut_import_directory"
    android:shortcutId="import_directory"
    android:shortcutLongLabel="@string/shortcut_import_directory_long"
    android:shortcutShortLabel="@string/shortcut_import_directory_short">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="meshfolio://import"
      android:targetClass="app.meshfolio.automation.ShortcutActivity"
      android:targetPackage="app.meshfolio" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_import_directory_phrases" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:icon="@drawable/shortcut_log_print"
    android:shortcutId="log_print"
    android:shortcutLongLabel="@string/shortcut_log_print_long"
    android:shortcutShortLabel="@string/shortcut_log_print_short">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="meshfolio://log-print"
      android:targetClass="app.meshfolio.automation.ShortcutActivity"
      android:targetPackage="app.meshfolio" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_log_print_phrases" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:icon="@drawable/shortcut_create_library"
    android:shortcutId="create_library"
    android:shortcutLongLabel="@string/shortcut_create_library_long"
    android:shortcutShortLabel="@string/shortcut_create_library_short">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="meshfolio://create-library"
      android:targetClass="app.meshfolio.automation.ShortcutActivity"
      android:targetPackage="app.meshfolio" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_create_library_phrases" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:icon="@drawable/shortcut_convert"
    android:shortcutId="convert"
    android:shortcutLongLabel="@string/shortcut_convert_long"
    android:shortcutShortLabel="@string/shortcut_convert_short">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="meshfolio://convert"
      android:targetClass="app.meshfolio.automation.ShortcutActivity"
      android:targetPackage="app.meshfolio" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_convert_phrases" />
    </capability-binding>
  </shortcut>
</shortcuts>
