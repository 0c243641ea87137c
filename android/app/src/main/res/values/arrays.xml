<resources>
  <string-array name="shortcut_search_phrases">
    <item>search</item>
    <item>find a model</item>
  </string-array>
  <string-array name="shortcut_import_directory_phrases">
    <item>import</item>
    <item>import a folder</item>
  </string-array>
  <string-array name="shortcut_log_print_phrases">
    <item>log a print</item>
    <item>print log</item>
  </string-array>
  <string-array name="shortcut_create_library_phrases">
    <item>new library</item>
    <item>create a library</item>
  </string-array>
  <string-array name="shortcut_convert_phrases">
    <item>convert</item>
    <item>convert a model</item>
  </string-array>
</resources>
