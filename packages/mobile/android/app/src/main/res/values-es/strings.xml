<resources>
    <string name="media_access_label">Controles de audio de Clearway</string>
</resources>
